import { screen } from '@testing-library/react-native';

type HostElement = typeof screen.root;

function findHostElements(root: HostElement, typeName: string) {
  return root.findAll((element: HostElement) => String(element.type) === typeName);
}

function getControlName(control: HostElement): string {
  const label = control.props['aria-label'] ?? control.props.accessibilityLabel;
  const texts = findHostElements(control, 'Text').filter(
    (text: HostElement) => !text.props['aria-hidden'],
  );
  return label ?? texts[0]?.props.children;
}

/**
 * Returns a function that lists the names of the inputs, buttons and options that have rendered
 * since this call. A host element gets a new props object each time that it renders.
 */
export function trackControlRenders() {
  const controls: HostElement[] = [
    ...findHostElements(screen.root, 'TextInput'),
    ...screen.getAllByRole(/^(button|radio|checkbox)$/),
  ];
  const initialProps = controls.map((control) => control.props);

  return () =>
    controls.filter((control, index) => control.props !== initialProps[index]).map(getControlName);
}
