export const DISCARD_QUESTION = {
    title: 'Discard your changes?',
    choices: [{ id: 'discard', label: 'Discard' }, { label: 'Keep editing' }],
};
