import { setStringAsync } from 'expo-clipboard';
import { unlessCancelled } from './cancelled';

/** Many desktop browsers have no share sheet, and none has one over plain HTTP. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (navigator.share) {
    await unlessCancelled(navigator.share({ text }), 'AbortError');
    return 'offered';
  }
  if (!(await setStringAsync(text))) throw new Error('The browser refused to copy');
  return 'copied';
}
