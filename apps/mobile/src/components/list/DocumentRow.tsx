import { View } from '@tamagui/core';

import type { Action } from '../button/Tappable';
import { Spinner } from '../feedback/Spinner';
import { Icon, type IconName } from '../icon/Icon';
import { ListRow } from './ListRow';

interface DocumentRowProps extends Action {
  title: string;
  subtitle?: string;
  icon?: IconName;
  loading?: boolean;
}

export function DocumentRow({ icon = 'document-text-outline', loading, onPress, ...row }: DocumentRowProps) {
  return (
    <View borderWidth={1} borderColor="$line" borderRadius="$panel">
      <ListRow
        {...row}
        icon={icon}
        chevron={false}
        onPress={onPress && (() => loading || onPress())}
        trailing={loading ? <Spinner /> : <Icon name="download-outline" size={22} />}
      />
    </View>
  );
}
