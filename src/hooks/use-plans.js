import { useEffect, useState } from 'react'

import { useServices } from './use-services.js'

const LOADING_STATE = { status: 'loading', plans: [] }

function sortYearlyFirst (plans) {
  return [...plans].sort((first, second) => (second.period === 'year') - (first.period === 'year'))
}

/** Loads the app store's plans. `status` is 'loading', 'loaded' or 'failed'. */
export function usePlans () {
  const { billing } = useServices()
  const [{ status, plans }, setState] = useState(LOADING_STATE)

  useEffect(() => {
    if (status !== 'loading') return
    billing.getPlans().then(
      (storePlans) => setState({ status: 'loaded', plans: sortYearlyFirst(storePlans) }),
      () => setState({ status: 'failed', plans: [] })
    )
  }, [billing, status])

  return { status, plans, reloadPlans: () => setState(LOADING_STATE) }
}
