/** The port of the static preview. The default differs from Metro's, so that both can run. */
export const PREVIEW_PORT = Number(process.env.PORT || 8090);
