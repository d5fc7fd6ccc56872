/** System dialogs report Cancel as an error, with this code or name. It becomes false; others still throw. */
export async function unlessCancelled(dialog: Promise<void>, cancelled: string): Promise<boolean> {
  try {
    await dialog;
    return true;
  } catch (error) {
    const { code, name } = error as Error & { code?: unknown };
    if (code === cancelled || name === cancelled) return false;
    throw error;
  }
}
