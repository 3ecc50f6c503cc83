import { readFileSync } from 'node:fs';
import { filesUnder } from '../shell';

const MISSING_ON_HERMES =
  /\.toSorted\(|\b(Object|Map)\.groupBy\(|\bcrypto\.\w+\(|Intl\.(PluralRules|RelativeTimeFormat|ListFormat|Locale)\b/;

/** Jest and the web build both pass code that a phone's engine cannot run, so it is looked for by name. */
export function checkPortability(): void {
  const files = [...filesUnder('apps/client/src'), ...filesUnder('packages/domain/src')].filter(
    (file) => !/\.(test|web)\./.test(file),
  );
  const problems = files.flatMap((file) => {
    const source = readFileSync(file, 'utf8');
    const missing = MISSING_ON_HERMES.exec(source);
    if (missing) return `${file}: Hermes lacks ${missing[0]}`;
    return /Platform\.(OS|select)/.test(source) && !/src[\\/](platform|ui)[\\/]/.test(file)
      ? `${file}: platform differences belong in platform/ or ui/`
      : [];
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
