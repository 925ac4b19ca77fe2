export function DeliveryNotifier(): null {
  return null;
}
