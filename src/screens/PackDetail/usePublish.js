import { useDispatch } from 'react-redux';
import whatsAppPublisher from '../../api/whatsAppPublisher';
import useFeedback from '../../components/feedback/useFeedback';
import useAddStickers from '../../components/useAddStickers';
import { matchStickers, moveStickers } from '../../store/actions/stickers';
import { addToWhatsApp, downloadStickers } from '../../store/actions/whatsapp';
import { countOf } from '../../utilities/text';

/** Add to WhatsApp, and what is said about each way that it can end. */
export default function usePublish(packId, { oddIds, animated }) {
    const dispatch = useDispatch();
    const { ask, attempt, run, tell, toast } = useFeedback();
    const { sequelOf } = useAddStickers();

    async function offerFixes(title) {
        const [odd, rest] = animated ? ['still', 'animated'] : ['animated', 'still'];
        const them = oddIds.length === 1 ? 'it' : 'them';
        const fix = await ask({
            title,
            message: `WhatsApp takes one kind in a pack. This one has ${countOf(oddIds.length, `${odd} sticker`)}, marked in the grid.`,
            choices: [
                { id: 'match', label: `Make ${them} ${rest}` },
                { id: 'move', label: `Move ${them} to a new pack`, tone: 'soft' },
                { label: 'Not now' },
            ],
        });
        if (fix === 'match') {
            await run('Matching stickers', (progress) =>
                dispatch(matchStickers({ stickerIds: oddIds, animated }, progress)),
            );
        } else if (fix === 'move') {
            const to = sequelOf(packId);
            const moved = await attempt(() => dispatch(moveStickers({ stickerIds: oddIds, to })));
            if (moved) toast(`Moved to “${to.newPack.name}”`);
        }
    }

    async function explainNotFound() {
        const title = 'WhatsApp not found';
        if (!whatsAppPublisher.offersDownload) {
            return tell(title, 'Install WhatsApp or WhatsApp Business, then try again.');
        }
        const wanted = await ask({
            title,
            message:
                'A browser cannot hand stickers to WhatsApp. Download them as a .wastickers file and open it with a sticker app on your phone.',
            choices: [{ id: 'download', label: 'Download stickers' }, { label: 'Close' }],
        });
        return wanted && attempt(() => dispatch(downloadStickers(packId)));
    }

    const endings = {
        added: () => toast('Added to WhatsApp'),
        sent: () => toast('Pack sent. Tap Save in WhatsApp to keep it.'),
        cancelled: () => {},
        rejected: (reason) => tell('WhatsApp refused this pack', reason),
        notInstalled: explainNotFound,
        mixed: offerFixes,
    };

    const publish = () =>
        dispatch(addToWhatsApp(packId)).catch((error) => {
            if (error.code !== 'mixedPack') throw error;
            return { result: 'mixed', reason: error.message };
        });

    return async () => {
        const done = await run('Opening WhatsApp', publish, { cancellable: false });
        return done && endings[done.value.result](done.value.reason);
    };
}
