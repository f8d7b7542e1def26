import { i18n } from './i18n';
import { englishResources } from './resources';

/** Finds `key` in whichever namespace defines it, so that each area keeps its own texts. */
function findTranslation(key: string): string | undefined {
  return Object.keys(englishResources)
    .map((namespace) => i18n.getResource(i18n.language, namespace, key))
    .find((text) => typeof text === 'string');
}

/** Returns the user's text for a `DomainError` code, or for a form validation code. */
export function translateErrorCode(code: string): string {
  return findTranslation(`errors.${code}`) ?? i18n.t('errors:errors.unknown');
}

export function translateCommandName(name: string): string {
  return findTranslation(`commands.${name}`) ?? name;
}
