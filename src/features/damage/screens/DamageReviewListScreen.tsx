export function DamageReviewListScreen() {
  return null;
}
