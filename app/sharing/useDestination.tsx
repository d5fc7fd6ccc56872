import { type ReactNode, useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { MenuItem } from '@/components/ui/MenuItem';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { OFFERS_FOLDER } from '@/services/device/files';
import type { Destination } from '@/services/device/files-types';

type Send = (destination: Destination) => void;

/** Asks where a file should go, on a device that has more than one way. */
export function useDestination(): { ask: (send: Send) => void; dialog: ReactNode } {
  const { t } = useText();
  const [asking, setAsking] = useState<{ send: Send } | null>(null);
  const choose: Send = (destination) => {
    setAsking(null);
    asking?.send(destination);
  };
  return {
    ask: (send) => (OFFERS_FOLDER ? setAsking({ send }) : send('share')),
    dialog: asking && (
      <Dialog title={t('handOut.where')} onDismiss={() => setAsking(null)}>
        <View>
          <MenuItem
            testID="to-folder"
            icon="folder-open"
            label={t('handOut.folder')}
            onPress={() => choose('folder')}
          />
          <MenuItem
            testID="to-share"
            icon="share"
            label={t('handOut.share')}
            onPress={() => choose('share')}
          />
        </View>
      </Dialog>
    ),
  };
}
