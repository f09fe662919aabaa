import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Header, type HeaderProps } from '../../components/Header';
import { Screen, type ScreenProps } from '../../components/Screen';

export type StackScreenProps = Omit<ScreenProps, 'header' | 'isTab'> &
  Pick<HeaderProps, 'title' | 'subtitle' | 'backKind' | 'actions'> & {
    /** Stays in view under the header. */
    banner?: ReactNode;
  };

/** A screen whose header leads back to the previous one. */
export function StackScreen({
  title,
  subtitle,
  backKind,
  actions,
  banner,
  ...screenProps
}: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  const header = (
    <>
      <Header
        title={title}
        subtitle={subtitle}
        backKind={backKind}
        actions={actions}
        onBack={() => navigation.goBack()}
      />
      {banner}
    </>
  );
  return <Screen {...screenProps} header={header} />;
}
