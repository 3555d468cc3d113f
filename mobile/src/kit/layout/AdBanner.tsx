import {
  Component,
  createContext,
  createElement,
  useContext,
  type ComponentType,
  type ReactNode,
} from 'react';

/** An ad network's banner. The app names none, so by default the slot is empty. */
export const AdSourceContext = createContext<ComponentType | null>(null);

class HiddenOnFailure extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };
  static getDerivedStateFromError = () => ({ failed: true });
  render() {
    return this.state.failed ? null : this.props.children;
  }
}

/** The slot at the foot of Home. An ad that fails takes no room. */
export function AdBanner() {
  const source = useContext(AdSourceContext);
  return source && <HiddenOnFailure>{createElement(source)}</HiddenOnFailure>;
}
