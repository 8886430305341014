import type { PropsWithChildren, ReactElement } from 'react';

import { BackButton } from '@/components/navigation/BackButton';
import { Column, Screen, Text, TitleBar, useBottomOffset } from '@/components/ui';

interface PickerScreenProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** The frame of a setting that is chosen from a `SearchList`. */
export function PickerScreen({ title, message, children }: PickerScreenProps): ReactElement {
  const paddingBottom = useBottomOffset();
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TitleBar title={title} leading={<BackButton />} />
          <Text tone="secondary">{message}</Text>
        </>
      }
    >
      <Column fills style={{ paddingBottom }}>
        {children}
      </Column>
    </Screen>
  );
}
