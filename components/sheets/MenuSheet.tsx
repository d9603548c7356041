import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { IconAction } from '../buttons/IconAction';
import { MenuRow, type MenuRowProps } from '../buttons/MenuRow';
import { Column } from '../layout/Stacks';
import { BottomSheet } from './BottomSheet';
import { useCurrentSheet, useOpenSheet } from './sheetContext';

/** `false` stands for an item that does not apply. */
export type MenuItem = MenuRowProps | false;

export function MenuSheet({ title, items }: { title: string; items: MenuItem[] }): ReactElement {
  const { closeSheet } = useCurrentSheet();

  function selectItem(item: MenuRowProps): void {
    closeSheet();
    item.onPress();
  }

  return (
    <BottomSheet title={title}>
      <Column>
        {items.map(
          item => item && <MenuRow key={item.title} {...item} onPress={() => selectItem(item)} />,
        )}
      </Column>
    </BottomSheet>
  );
}

/** A header button that opens a MenuSheet. */
export function MenuButton(props: { title: string; items: MenuItem[] }): ReactElement {
  const openSheet = useOpenSheet();
  return (
    <IconAction
      icon="dots-vertical"
      label={t('common.moreActions')}
      onPress={() => openSheet(<MenuSheet {...props} />)}
      testID="more-actions"
    />
  );
}
