/** A phone has no page around the app. */
export function preparePage() {}

export function forgetAddress() {}
