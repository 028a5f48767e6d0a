import { Controller, useForm } from 'react-hook-form';
import { authorProblem, nameProblem } from '../pack/names';
import { DISCARD_QUESTION } from './feedback/questions';
import useFeedback from './feedback/useFeedback';
import PillButton from './PillButton';
import Popup from './Popup';
import TextField from './TextField';

const FIELDS = [
    { name: 'name', label: 'Name', problemOf: nameProblem, autoFocus: true },
    { name: 'author', label: 'Author', problemOf: authorProblem, placeholder: 'Optional' },
];

/** Takes a pack's name and author. It stays open, with what was typed, if `onSave` fails. */
export default function PackSheet({ title, name, author, onSave, onDismiss }) {
    const { ask, attempt } = useFeedback();
    const { control, handleSubmit, formState } = useForm({
        defaultValues: { name, author },
        mode: 'onChange',
    });
    const { isDirty, isSubmitting } = formState;

    const save = handleSubmit((typed) =>
        attempt(() => onSave({ name: typed.name.trim(), author: typed.author.trim() })),
    );

    async function dismiss() {
        if (!isDirty || (await ask(DISCARD_QUESTION))) onDismiss();
    }

    return (
        <Popup sheet title={title} onDismiss={dismiss}>
            {FIELDS.map(({ name: key, problemOf, ...input }) => (
                <Controller
                    key={key}
                    name={key}
                    control={control}
                    rules={{ validate: (typed) => problemOf(typed.trim()) ?? true }}
                    render={({ field, fieldState }) => (
                        <TextField
                            {...input}
                            value={field.value}
                            onChangeText={field.onChange}
                            onSubmitEditing={isSubmitting ? undefined : save}
                            problem={fieldState.error?.message}
                            returnKeyType="done"
                            selectTextOnFocus
                        />
                    )}
                />
            ))}
            <PillButton label="Save" disabled={isSubmitting} onPress={save} />
        </Popup>
    );
}
