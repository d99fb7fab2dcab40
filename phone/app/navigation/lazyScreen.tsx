import {useEffect, useState, type ComponentType} from 'react';
import {Skeleton} from '../ui/Skeleton';
import {Screen} from '../ui/Screen';

/**
 * A screen whose code the browser fetches when it is first opened. Unlike
 * `React.lazy`, it tries again after a failed fetch and adds no delay of its own.
 */
export function lazyScreen<Name extends string, Props extends object>(
  name: Name,
  load: () => Promise<Record<Name, ComponentType<Props>>>,
) {
  let Loaded: ComponentType<Props> | undefined;
  return function LazyScreen(props: Props) {
    const [result, setResult] = useState<{error?: unknown}>();
    useEffect(() => {
      if (!Loaded) {
        load().then(
          module => {
            Loaded = module[name];
            setResult({});
          },
          (error: unknown) => setResult({error}),
        );
      }
    }, []);
    if (result?.error) {
      throw result.error;
    }
    return Loaded ? (
      <Loaded {...props} />
    ) : (
      <Screen title=" ">
        <Skeleton />
      </Screen>
    );
  };
}
