export default function stopStandIns() {
  return Promise.all(globalThis.standIns.map((standIn) => standIn.kill()));
}
