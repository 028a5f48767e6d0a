import { useDispatch } from 'react-redux';
import PackSheet from '../../components/PackSheet';
import { renamePack } from '../../store/actions/packs';
import MoveSheet from './MoveSheet';
import StickerSheet from './StickerSheet';
import TraySheet from './TraySheet';
import useStickerActions from './useStickerActions';

/** Shows the one sheet that is open: `sheet` is null or `{ kind, stickerId }`. */
export default function PackSheets({ sheet, setSheet, pack, stickers, packActions }) {
    const dispatch = useDispatch();
    const stickerActions = useStickerActions(pack.id, packActions.show);
    const { kind, stickerId } = sheet ?? {};
    const index = pack.stickerIds.indexOf(stickerId);

    const close = () => setSheet(null);
    const closeAnd = (action) => (choice) => {
        close();
        action(choice);
    };

    async function rename(names) {
        await dispatch(renamePack({ packId: pack.id, ...names }));
        close();
    }

    function shift(by) {
        const order = pack.stickerIds.filter((id) => id !== stickerId);
        order.splice(index + by, 0, stickerId);
        packActions.reorder(order);
    }

    const onSticker = {
        ...stickerActions,
        edit: packActions.edit,
        move: () => setSheet({ kind: 'move', stickerId }),
    };

    if (kind === 'names') {
        const { name, author } = pack;
        return (
            <PackSheet title="Edit pack" {...{ name, author }} onSave={rename} onDismiss={close} />
        );
    }
    if (kind === 'tray') {
        return (
            <TraySheet
                pack={pack}
                stickers={stickers}
                onSticker={closeAnd(packActions.trayFromSticker)}
                onPhoto={closeAnd(packActions.trayFromPhoto)}
                onDismiss={close}
            />
        );
    }
    if (index < 0) return null;
    if (kind === 'move') {
        const move = (targetId) => stickerActions.move(stickerId, targetId);
        return <MoveSheet fromId={pack.id} onChoose={closeAnd(move)} onDismiss={close} />;
    }
    return (
        <StickerSheet
            sticker={stickers[index]}
            index={index}
            count={stickers.length}
            onAction={closeAnd((id) => onSticker[id](stickerId))}
            onShift={shift}
            onDismiss={close}
        />
    );
}
