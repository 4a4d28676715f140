export function SuppliesScreen(): null {
  return null;
}
