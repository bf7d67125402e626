export function DamageReviewScreen() {
  return null;
}
