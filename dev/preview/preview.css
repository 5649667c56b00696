/* Glyphs that Commit Mono lacks fall back to a sans-serif, as they do on a phone. */
@font-face {
  font-family: CommitMono-400Regular;
  src: local('Roboto'), local('Arial'), local('DejaVu Sans');
}

@font-face {
  font-family: CommitMono-700Regular;
  src: local('Roboto Bold'), local('Arial Bold'), local('DejaVu Sans Bold');
}

@font-face {
  font-family: CommitMono-400Regular;
  src: url('../../assets/fonts/CommitMono-400Regular.otf');
}

@font-face {
  font-family: CommitMono-700Regular;
  src: url('../../assets/fonts/CommitMono-700Regular.otf');
}

@font-face {
  font-family: DepartureMono-Regular;
  src: url('../../assets/fonts/DepartureMono-Regular.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The app draws its own focus outline around inputs. */
input:not(.date-picker),
textarea {
  outline: none;
}

/* A covered screen with `display: none` has no height, so FlashList would mount every item. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.date-picker {
  padding: 12px;
  font: 15px CommitMono-400Regular;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  color: light-dark(#23211d, #f1ebe0);
  background: light-dark(#d9d4c9, #070504);
  font: 13px/18px CommitMono-400Regular;
}

.workbench iframe {
  width: 390px;
  height: min(844px, 96vh);
  border: 1px solid light-dark(#8f877b, #3d362d);
  border-radius: 20px;
}

.workbench aside {
  display: grid;
  gap: 8px;
  width: 340px;
  max-height: 96vh;
  overflow: auto;
}

.workbench h1 {
  margin: 0;
  font: 22px/28px DepartureMono-Regular;
  text-transform: uppercase;
}

.workbench p {
  margin: 0;
}

.workbench label {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: center;
}

.workbench :is(button, select) {
  padding: 8px;
  border: 1px solid #8f877b;
  border-radius: 0;
  color: inherit;
  background: light-dark(#fffefb, #241f19);
  font: inherit;
  cursor: pointer;
}
