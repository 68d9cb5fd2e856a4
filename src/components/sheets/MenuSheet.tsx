import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../IconButton';
import { ListRow, type ListRowProps } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'isDestructive'> {
  onPress: () => void;
}

interface MenuProps {
  title: string;
  items: MenuItem[];
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({
  isOpen,
  onClose,
  title,
  items,
}: MenuProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  function chooseItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <ListRow key={item.title} {...item} trailing={null} onPress={() => chooseItem(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The "More" button of a title bar, with its menu. */
export function MenuButton(menuProps: MenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setIsOpen(true)} />
      <MenuSheet {...menuProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
