export function NotificationRouter(): null {
  return null;
}
