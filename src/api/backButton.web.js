import debounce from 'lodash/debounce';

// The history holds one entry per claim, so the browser's Back acts as Android's does.
const claims = [];
let rewinding = false;

const historyDepth = () => window.history.state?.depth ?? 0;

const matchHistory = debounce(() => {
    if (rewinding) return;
    for (let depth = historyDepth() + 1; depth <= claims.length; depth++) {
        window.history.pushState({ depth }, '');
    }
    rewinding = historyDepth() > claims.length;
    if (rewinding) window.history.go(claims.length - historyDepth());
});

window.addEventListener('popstate', () => {
    if (!rewinding && historyDepth() < claims.length) claims.at(-1).onBack();
    rewinding = false;
    matchHistory();
});
matchHistory();

const backButton = {
    claim: (onBack) => {
        const claim = { onBack };
        claims.push(claim);
        matchHistory();
        return () => {
            claims.splice(claims.indexOf(claim), 1);
            matchHistory();
        };
    },
};

export default backButton;
