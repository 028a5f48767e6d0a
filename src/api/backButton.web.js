// The history holds at least one entry per claim, so the browser's Back acts as Android's does.
// Spare entries stay, because stepping back over them would cancel a reload that is under way.
const claims = [];

const historyDepth = () => window.history.state?.depth ?? 0;
let depth = historyDepth();

function fillHistory() {
    while (depth < claims.length) window.history.pushState({ depth: ++depth }, '');
}

window.addEventListener('popstate', () => {
    const wentBack = historyDepth() < depth;
    depth = historyDepth();
    if (!wentBack) return;
    if (claims.length === 0) {
        window.history.back();
        return;
    }
    claims.at(-1).onBack();
    // A claim that has not been given up by then needs its entry again.
    setTimeout(fillHistory, 100);
});

const backButton = {
    claim: (onBack) => {
        const claim = { onBack };
        claims.push(claim);
        fillHistory();
        return () => {
            claims.splice(claims.indexOf(claim), 1);
        };
    },
};

export default backButton;
