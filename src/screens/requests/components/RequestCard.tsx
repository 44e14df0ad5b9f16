import type {UserReference} from '@feltside/contract';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {ChipIcon} from '../../../components/ChipIcon';
import {Text} from '../../../components/Text';
import {formatDateTime} from '../../../utils/dates';

interface RequestCardProps {
  request: {user: UserReference; createdAt: string};
  detail: string;
  /** Formatted chips. */
  amount?: string;
  /** The buttons that answer the request. */
  children: ReactNode;
}

export function RequestCard({request, detail, amount, children}: RequestCardProps) {
  const {user, createdAt} = request;
  return (
    <Card role="group" aria-label={user.displayName} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={48} />
        <View className="flex-1">
          <View className="flex-row items-start gap-3">
            <Text variant="subheading" numberOfLines={2} className="flex-1">
              {user.displayName}
            </Text>
            {!!amount && (
              <View className="flex-row items-center gap-1.5 self-start">
                <ChipIcon size={16} />
                <Text variant="subheading" weight="bold">
                  {amount}
                </Text>
              </View>
            )}
          </View>
          <Text variant="detail">{detail}</Text>
          <Text variant="caption" weight="regular" color="soft">
            {formatDateTime(createdAt)}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
