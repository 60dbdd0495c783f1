import { ChevronLeft } from 'lucide-react';
import { Link } from 'wouter';
import { useConsole } from '../hooks/useConsole';
import { useTexts } from '../hooks/useTexts';
import { texts } from './texts';

/** `back` is `{href, label}`. */
export function Page({ title, badge, back, actions, children }) {
  const t = useTexts(texts);
  return (
    <>
      <title>{t('tabTitle', { title })}</title>
      <header className="page-header">
        <div>
          {back && (
            <Link href={back.href} className="back">
              <ChevronLeft size={16} />
              {back.label}
            </Link>
          )}
          <div className="row">
            <h1>{title}</h1>
            {badge}
          </div>
        </div>
        <div className="row">{actions}</div>
      </header>
      {children}
    </>
  );
}

export function Card({ title, children }) {
  return (
    <section className="card stack" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** Label and value pairs. A pair with no value is left out. */
export function Facts({ facts }) {
  return (
    <dl className="facts">
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export function PhoneLink({ phone }) {
  const { format } = useConsole();
  return (
    <a href={`tel:${phone}`} className="unbroken">
      {format.phone(phone)}
    </a>
  );
}
