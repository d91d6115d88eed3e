import { type ComponentType, type ReactNode, useEffect, useState } from 'react'

import { Loading } from './Loading'

/**
 * A component whose code loads when it is first shown. `React.lazy` would hold its
 * spinner for 300 ms however quick the load, and would never try a failed one again.
 */
export function lazyExport<
  Name extends string,
  Module extends Record<Name, unknown>,
>(name: Name, load: () => Promise<Module>): Module[Name] {
  const cache: { Loaded?: ComponentType } = {}

  function Lazy(props: object): ReactNode {
    const [{ Loaded, error }, settle] = useState<
      typeof cache & { error?: unknown }
    >({ ...cache })

    useEffect(() => {
      if (Loaded) return
      load()
        .then((module) =>
          settle(Object.assign(cache, { Loaded: module[name] })),
        )
        .catch((reason: unknown) => settle({ error: reason }))
    }, [Loaded])

    if (error) throw error
    return Loaded ? <Loaded {...props} /> : <Loading />
  }

  return Lazy as Module[Name]
}
