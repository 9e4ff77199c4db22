import { plain } from '@/rules/text';

/** A bare 'name' is whichever part the other columns leave, and a 'group' may be a class. */
export type Label = 'surname' | 'firstName' | 'name' | 'fullName' | 'class' | 'group' | 'other';

// Written as `labelOf` spells a heading: plain, singular, with no fillers and no spaces.
const SURNAME =
  'nom(?:famille|naissance)|last(?:name)?|surname|familyname|longname|(?:achter|familie)naam|' +
  '(?:nach|familien|lang)name|apellido|cognome|sobrenome|фамилия|姓|اللقب';
const FIRST_NAME = 'prenom|first(?:name)?|(?:fore|given|vor)name|voornaam|имя|名';
const NAME = 'nom|name|naam|nombre|nome|الاسم';
const PERSON = 'eleve|etudiant|joueur|pupil|student|player|leerling|schuler|alumno';
const PART = `(?:${SURNAME}|${FIRST_NAME}|${NAME})`;
const LABELS = (
  [
    ['surname', SURNAME],
    ['firstName', FIRST_NAME],
    ['name', NAME],
    ['fullName', `${PART}{2}|${PERSON}|nomcomplet|(?:full|display)name|identite|фио|姓名|氏名`],
    [
      'class',
      '(?:nom|code|libelle)?(?:classe?|kla|klasse|clase|div|divcod|division|structure|класс)(?:name)?',
    ],
    ['class', 'form|reg|(?:form|tutor|reg|registration)(?:group|form)|homeroom|grouperepere'],
    ['group', 'groupe?|groep|grupo|section'],
  ] as const
).map(([label, spellings]) => ({ label, pattern: new RegExp(`^(?:${spellings})$`) }));

const FILLER = new RegExp(
  '^(?:[deils]|de|du|la|et|en|and|quel|est|ton|ta|what|your|' +
    `ele|legal|preferred|premier|usuel|usage|rattachement|${PERSON})$`,
);
const PLURAL = /([a-rt-z])s$/;
const SOMEONE_ELSE =
  /\b(?:resp|parent|pere\b|mere\b|tut[eo]|prof|enseignant|guardian|mother|father|teacher|contact|ouder)/;
const SOMETHING_ELSE =
  /\b(?:id|login|username|e?mail|sexe?|gender|date|naissance|dob|ne le|nee le|ville|town|city|salle|room|house|option|regime|role|duration|duree|note|remarque|observation|comment(?:aire)?|deuxieme|middle|ancienne|precedente|previou)\b/;
const MAX_LABEL_LENGTH = 60;

/** What a cell would say of its column as a heading: "Prénom(s) de l'élève" gives 'firstName'. */
export function labelOf(heading: string): Label | undefined {
  // "Élève 3" is a pupil, "Classe 4B" a title, and "name@example.org" an address.
  if (heading.length > MAX_LABEL_LENGTH || /\d|.@/.test(heading.replace(/(pr.nom) 1$/i, '$1'))) {
    return SOMEONE_ELSE.test(plain(heading)) ? 'other' : undefined;
  }
  const words = (plain(heading).match(/\p{L}+/gu) ?? []).map((word) => word.replace(PLURAL, '$1'));
  const telling = words.filter((word) => !FILLER.test(word));
  const spelling = (telling.length > 0 ? telling : words.slice(0, 1)).join('');
  const known = LABELS.find(({ pattern }) => pattern.test(spelling))?.label;
  const isOther = [SOMEONE_ELSE, SOMETHING_ELSE].some((each) => each.test(telling.join(' ')));
  return known ?? (isOther ? 'other' : undefined);
}

export const isNameLabel = (label?: Label): boolean =>
  label === 'surname' || label === 'firstName' || label === 'name' || label === 'fullName';
