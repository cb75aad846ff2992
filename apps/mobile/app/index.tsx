/** Never drawn: the guard sends everyone on to their own first screen. */
export default function Start() {
  return null;
}
