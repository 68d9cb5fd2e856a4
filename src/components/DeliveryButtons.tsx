import { useState, type ReactElement } from 'react';
import { useAction } from '../hooks/useAction';
import { useTranslation } from '../hooks/useTranslation';
import type { Destination } from '../services/files/deliverFile';
import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';

interface DeliveryButtonsProps {
  /** The pressed button is busy until this settles. A rejection is shown as a toast. */
  onDeliver: (destination: Destination) => Promise<unknown>;
  shareLabel?: string;
  isDisabled?: boolean;
}

/** One button for each `Destination`. */
export function DeliveryButtons({ onDeliver, shareLabel, isDisabled }: DeliveryButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [lastDestination, setLastDestination] = useState<Destination | null>(null);
  const delivery = useAction((destination: Destination) => {
    setLastDestination(destination);
    return onDeliver(destination);
  });

  function getActionProps(destination: Destination): Omit<ButtonProps, 'label'> {
    return {
      isBusy: delivery.isRunning && lastDestination === destination,
      isDisabled: isDisabled || delivery.isRunning,
      onPress: () => delivery.run(destination),
    };
  }

  const buttons: ButtonProps[] = [
    { label: t('export.saveToFolder'), variant: 'secondary', ...getActionProps('directory') },
    { label: shareLabel ?? t('common.share'), icon: 'share-outline', ...getActionProps('shareSheet') },
  ];
  return <ButtonRow buttons={buttons} />;
}
