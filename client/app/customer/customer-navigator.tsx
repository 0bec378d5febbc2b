export function CustomerNavigator() {
  return null;
}
