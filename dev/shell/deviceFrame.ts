const TABLET_WIDTH = 820;

export function needsDeviceFrame(): boolean {
  return window.frameElement === null && window.innerWidth > TABLET_WIDTH;
}

/**
 * Loads this page again in a device-sized iframe. A narrow container would not do, because menus,
 * modals and `useWindowDimensions` measure the window.
 */
export function showDeviceFrame(): void {
  const frame = document.createElement('iframe');
  frame.className = 'device-frame';
  frame.title = document.title;
  frame.src = location.href;
  document.getElementById('root')?.append(frame);
}
