/** `kind` is `main` (one a page), `plain`, `danger` or `quiet`. */
export function Button({ kind = 'plain', icon: Icon, isBusy, disabled, children, ...rest }) {
  return (
    <button
      type="button"
      className={`button ${kind}`}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      {...rest}
    >
      {Icon && <Icon size={18} />}
      {children}
    </button>
  );
}
