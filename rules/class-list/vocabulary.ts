import { plain } from '@/rules/text';

/** Matches any of the patterns as whole words. They are written plain, with _ for a space. */
function anyOf(patterns: string, before = '(?:^| )', after = '(?![^ .,:!])'): RegExp {
  const choices = patterns.trim().split(/\s+/).join('|').replaceAll('_', ' ');
  return new RegExp(`${before}(?:${choices})${after}`);
}

const PARTICLE =
  /^(?:d[aeiou]|d[aeo]s|de[lnr]|della|[ae]l|l[ae]|v[ao]n|te[nr]|b[ei]n|ibn|zu|op|[ey])$/i;
const DETAIL = anyOf(
  `[mfghvwx男女] masculin feminin fille garcon (?:fe)?male boy girl nee? ne\\(e\\) born
  (?:ex|in)terne demi-pension.* dp ext int pai pap pps aesh eal abs disp oui non yes no ok
  eleve etudiante? student pupil membre member owner proprietaire deleguee? capitaine captain
  anglais allemand espagnol italien latin`,
  '^',
  '$',
);
const NOTE = anyOf(
  `allerg.* asthm.* diabet.* epilep.* dys[lp].* dispens.* inapt.* exempt.* excuse.* absente?
  blessee? blessure injur.* malade medica.* certificat.* lunettes glasses inhaler redoubl.*`,
);

export const TITLE = anyOf(
  `listes? eleves pupils students roster register prenom name surname forename voornaam vorname
  sexe college lycee ecole school academie academy etablissement gymnase eps unss tennis tournoi
  prof professeure? enseignante? teacher tutor annee trimestre semestre rentree seance appel
  filles garcons boys girls membres members participants badminton ping.pong bac_pro
  (?:lun|mar|mercre|jeu|vendre)di (?:mon|tues|wednes|thurs|fri)day$
  (?:table|poule|niveau|periode|term|set)_(?:\\d+|[a-z])$`,
);
export const GROUP = anyOf('classes? class klas klasse division groupe? equipe team salle room');
export const SUMMARY = anyOf(
  `^moy moyennes? average mean mediane? ecart.type total totaux effectifs? nombre count
  m(?:in|ax)imum ^points?$ ^date$ points_possible (?:fe)?males test_student student_test`,
);
export const FOOTER = anyOf(
  'editee? imprimee? generee? fait_[al]e? printed generated page_\\d+ ^page$ signature pronote index_education',
);
export const SIGN_OFF = anyOf(
  `merci cordialement cdlt amicalement bises bonne_(?:journee|soiree|reception) bon_courage
  a_(?:demain|bientot) thanks thank_you regards best_wishes cheers`,
);
export const GREETING = anyOf(
  `m mme mlle mr mrs ms miss dr monsieur madame bonjour bonsoir salut coucou hello hi dear voici
  voila select selectionner`,
  '^',
);
export const PROSE = anyOf(
  `je tu il nous vous est sont et au aux avec sans pour pas dans sur tres mon mes voici
  we is are the of and for from with not please`,
);

/** The "de" of "de Gaulle". */
export const isParticle = (word: string): boolean => PARTICLE.test(word);

/** What lists say of every pupil, such as a sex. Some of these words are surnames too. */
export const isDetail = (text: string): boolean => DETAIL.test(plain(text));

/** A word about health or attendance, which is nobody's name. */
export const startsNote = (word: string): boolean => NOTE.test(plain(word));
