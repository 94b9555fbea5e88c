import type { ImageName } from '../../types/content';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  image?: ImageName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that discards something. Keeping it is the main button. */
export function ConfirmDialog({ image = 'characters/degul-think', ...props }: ConfirmDialogProps) {
  return (
    <Dialog
      image={image}
      title={props.title}
      message={props.message}
      onRequestClose={props.onCancel}
    >
      <Button label={props.cancelLabel} onPress={props.onCancel} />
      <Button label={props.confirmLabel} variant="danger" isSmall onPress={props.onConfirm} />
    </Dialog>
  );
}
