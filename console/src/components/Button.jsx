// The second half of a double-click lands on whatever has taken the first one's place.
function ignoreRepeat(event) {
  if (event.detail < 2) return;
  event.preventDefault();
  event.stopPropagation();
}

/** `kind` is `main` (one a page), `plain`, `danger` or `quiet`. One that `isDecisive` takes single clicks. */
export function Button({
  kind = 'plain',
  isDecisive = kind === 'main' || kind === 'danger',
  icon: Icon,
  isBusy,
  disabled,
  children,
  ...rest
}) {
  return (
    <button
      type="button"
      className={`button ${kind}`}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      onClickCapture={isDecisive ? ignoreRepeat : undefined}
      {...rest}
    >
      {Icon && <Icon size={18} />}
      {children}
    </button>
  );
}
