import { type ComponentType, lazy } from 'react'

/** `React.lazy` for a named export: the component's code loads when it is first shown. */
export function lazyExport<
  Name extends string,
  Module extends Record<Name, unknown>,
>(name: Name, load: () => Promise<Module>): Module[Name] {
  const loaded = lazy(async () => ({
    default: (await load())[name] as ComponentType,
  }))
  return loaded as Module[Name]
}
