import { MAX_SHELF_NAME_LENGTH, shelfSchema, type Shelf } from '@glosa/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { TextField } from '../../components/TextField';
import { useLocalization, useSession } from '../../hooks/contexts';
import type { SheetController } from '../../hooks/useSheet';
import type { MessageKey } from '../../locales/messages';
import { addShelf, isShelfNameTaken, renameShelf } from '../../services/books/shelves';
import { logError } from '../../services/logError';

/** `too_small` and `too_big` are zod's issue codes. */
const MESSAGE_KEYS_BY_ERROR_TYPE: Record<string, MessageKey> = {
  too_small: 'bookshelf.shelves.nameRequired',
  too_big: 'bookshelf.shelves.nameTooLong',
  duplicate: 'bookshelf.shelves.nameTaken',
  write_failed: 'common.errors.saveFailed',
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
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: shelf?.name ?? '' },
  });
  const { isSubmitting, isSubmitSuccessful } = formState;
  const { field, fieldState } = useController({ control, name: 'name' });
  const errorKey = fieldState.error && MESSAGE_KEYS_BY_ERROR_TYPE[fieldState.error.type];

  const submitForm = handleSubmit(async ({ name }) => {
    if (isShelfNameTaken(session, name, shelf?.id)) return setError('name', { type: 'duplicate' });
    try {
      if (shelf) {
        await renameShelf(session, shelf.id, name);
      } else {
        const newShelf = await addShelf(session, name);
        onCreate?.(newShelf);
      }
      controller.closeSheet();
    } catch (error) {
      logError(error);
      // A toast would be drawn behind the sheet's window.
      setError('name', { type: 'write_failed' });
    }
  });

  return (
    <>
      <TextField
        autoFocus
        label={getText('bookshelf.shelves.name')}
        icon="folder-open-outline"
        value={field.value}
        onChangeText={field.onChange}
        errorMessage={errorKey && getText(errorKey, { maxLength: MAX_SHELF_NAME_LENGTH })}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={getText(shelf ? 'common.save' : 'bookshelf.shelves.create')}
        isBusy={isSubmitting || isSubmitSuccessful}
        onPress={() => void submitForm()}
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
