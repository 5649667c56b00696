import fc from 'fast-check'

import { PROPERTY_OPTIONS } from '#test/support/arbitraries.js'
import { installFakeClock } from '#test/support/store/launch-store.js'
import { runSteps, stepArbitrary } from '#test/support/store/model-runner.js'

const FINAL_STEPS = [{ commandName: 'retryWrites' }, { commandName: 'restartApp' }]

const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }))

installFakeClock()

test('no sequence of actions, failures and restarts loses a write or orphans a play', async () => {
  await fc.assert(fc.asyncProperty(stepsArbitrary, async (steps) => {
    await runSteps([...steps, ...FINAL_STEPS], ({ actualState, expectedState }) => {
      expect(actualState).toEqual(expectedState)
    })
  }), PROPERTY_OPTIONS)
})
