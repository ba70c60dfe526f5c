import { MAX_SHELF_NAME_LENGTH, shelfSchema, type Shelf } from '@glosa/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { TextField } from '../../components/TextField';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { SheetController } from '../../hooks/useSheet';
import type { MessageKey } from '../../locales/messages';
import { addShelf, isShelfNameTaken, renameShelf } from '../../services/books/shelves';

/** `too_small` and `too_big` are zod's issue codes. */
const MESSAGE_KEYS_BY_ERROR_TYPE: Record<string, MessageKey> = {
  too_small: 'bookshelf.shelves.nameRequired',
  too_big: 'bookshelf.shelves.nameTooLong',
  duplicate: 'bookshelf.shelves.nameTaken',
};

const formSchema = shelfSchema.pick({ name: true });

interface ShelfNameSheetProps {
  controller: SheetController;
  /** The shelf to rename. Without one, the sheet creates a shelf. */
  shelf?: Shelf;
  onCreate?: (shelf: Shelf) => void;
}

function ShelfNameForm({ controller, shelf, onCreate }: ShelfNameSheetProps): ReactNode {
  const session = useSession();
  const { getText } = useLocalization();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: shelf?.name ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'name' });
  const errorKey = fieldState.error && MESSAGE_KEYS_BY_ERROR_TYPE[fieldState.error.type];

  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async ({ name }) => {
    if (isShelfNameTaken(session, name, shelf?.id)) return form.setError('name', { type: 'duplicate' });
    if (shelf) {
      await renameShelf(session, shelf.id, name);
    } else {
      const newShelf = await addShelf(session, name);
      onCreate?.(newShelf);
    }
    controller.closeSheet();
  });

  return (
    <>
      <TextField
        autoFocus
        label={getText('bookshelf.shelves.name')}
        icon="folder-open-outline"
        value={field.value}
        onChangeText={field.onChange}
        errorMessage={errorKey ? getText(errorKey, { maxLength: MAX_SHELF_NAME_LENGTH }) : errorMessage}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <Button
        label={getText(shelf ? 'common.save' : 'bookshelf.shelves.create')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

export function ShelfNameSheet(props: ShelfNameSheetProps): ReactNode {
  const { getText } = useLocalization();
  const title = getText(props.shelf ? 'bookshelf.shelves.renameTitle' : 'bookshelf.shelves.new');
  return (
    <Sheet controller={props.controller} title={title}>
      <ShelfNameForm {...props} />
    </Sheet>
  );
}
