let openErrands = 0;

/** Marks a system screen that the app opened, so that auto-lock does not take it for leaving. */
export async function onErrand(openSystemScreen) {
  openErrands += 1;
  try {
    return await openSystemScreen();
  } finally {
    openErrands -= 1;
  }
}

export const isOnErrand = () => openErrands > 0;
