import { LANGUAGES } from '@freight/domain/text/translate';
import { useLanguage, useTexts } from '../hooks/useTexts';
import { chooseLanguage } from '../language';
import { Tabs } from './Filters';
import { texts } from './texts';

export function LanguageSwitch() {
  const t = useTexts(texts);
  return (
    <div className="languages">
      <Tabs
        label={t('language')}
        options={LANGUAGES}
        nameOf={(language) => <span lang={language}>{texts.ownName[language]}</span>}
        value={useLanguage()}
        onChange={chooseLanguage}
      />
    </div>
  );
}
