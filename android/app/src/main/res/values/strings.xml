<resources>
    <string name="app_name">Sidecount</string>
</resources>
