import { SAMPLE_BARCODES } from '#dev/sample-data/releases.js'
import { PARAMETER_CHOICES } from './parameters.js'
import { browserStorage } from './services.js'

const SAMPLE_COUNTS = { recordCount: 18, wantItemCount: 4 }
const EMPTY_COUNTS = { recordCount: 0, wantItemCount: 0 }

function reloadWithParameters (changes) {
  const url = new URL(window.location)
  for (const [name, value] of Object.entries(changes)) url.searchParams.set(name, value)
  window.location.replace(url)
}

async function replaceCollection (counts) {
  await browserStorage.clear()
  reloadWithParameters(counts)
}

/** The app in a phone-sized frame, with the preview's controls beside it. */
export function Workbench ({ parameters }) {
  return (
    <div className='workbench'>
      <iframe title='Sidecount' src={window.location.href} />
      <aside>
        <h1>Sidecount preview</h1>
        <p>Both buttons replace the data in this browser.</p>
        <button onClick={() => replaceCollection(SAMPLE_COUNTS)}>Load sample collection</button>
        <button onClick={() => replaceCollection(EMPTY_COUNTS)}>Reset</button>
        {Object.entries(PARAMETER_CHOICES).map(([name, choices]) => (
          <label key={name}>
            {name}
            <select
              value={parameters[name]}
              onChange={({ target }) => reloadWithParameters({ [name]: target.value })}
            >
              {choices.map((choice) => <option key={choice}>{choice}</option>)}
            </select>
          </label>
        ))}
        <p>Barcodes that the lookup stand-in knows:</p>
        {[...SAMPLE_BARCODES].map(([barcode, title]) => <p key={barcode}>{barcode} {title}</p>)}
      </aside>
    </div>
  )
}
