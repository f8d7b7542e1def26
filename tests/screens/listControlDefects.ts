import { screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

function getVisibleText(node: TestInstance | string): string {
  if (typeof node === 'string') return node;
  return node.props['aria-hidden'] ? '' : node.children.map(getVisibleText).join('');
}

function getLabel(node: TestInstance): string {
  return node.props['aria-label'] ?? node.props.accessibilityLabel ?? getVisibleText(node);
}

function listAncestors({ parent }: TestInstance): TestInstance[] {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

/** Every host view that Pressability manages has `onClick`. */
function listPressables() {
  return screen.container.queryAll(({ props }) => !!props.onClick && props.accessible !== false);
}

function listTextInputs() {
  return screen.container.queryAll(({ type }) => type === 'TextInput');
}

/** Describes each mounted control that a screen reader or the keyboard would make unusable. */
export function listControlDefects(): string[] {
  const defects: string[] = [];
  for (const node of listPressables()) {
    if (!node.props.role && !node.props.accessibilityRole)
      defects.push(`Pressable "${getLabel(node)}" has no role`);
  }
  for (const node of [...listPressables(), ...listTextInputs()]) {
    if (!getLabel(node).trim())
      defects.push(`${node.type} in "${getVisibleText(node.parent)}" has no label`);
  }
  // Such a scroll view uses the first tap to dismiss the keyboard, even a tap in a child Modal.
  for (const node of listTextInputs()) {
    const scrollViews = listAncestors(node).filter(({ type }) => type === 'RCTScrollView');
    if (scrollViews.some(({ props }) => !props.keyboardShouldPersistTaps))
      defects.push(`"${getLabel(node)}" is in a ScrollView without keyboardShouldPersistTaps`);
  }
  return defects;
}
