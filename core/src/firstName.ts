const TITLE = /^(mr|mrs|ms|miss|mx|dr|prof|mme|mlle|madame|monsieur|herr|frau)\.?$/i;
const INITIALS = /^(\p{L}\.?|(\p{L}\.-?)+\p{L}?)$/u;
const IN_CAPITALS = /^\P{Ll}*\p{Lu}{2}\P{Ll}*$/u;

/** What to greet someone by. Where no first name can be told, it is the name as they gave it. */
export function firstNameOf(fullName: string): string {
  const [beforeComma = '', afterComma = ''] = fullName.split(',').map((part) => part.trim());
  const isSurnameFirst = afterComma !== '' && !beforeComma.includes(' ');
  const words = (isSurnameFirst ? afterComma : beforeComma).split(/\s+/);
  const names = words.filter((word) => !TITLE.test(word));
  // A surname is often put first in capitals: "DUPONT Marie".
  const first = names.find((name) => !IN_CAPITALS.test(name) || (name.length === 2 && names.length === 2)) ?? names[0];
  const isSurname = !isSurnameFirst && names.length === 1 && words.length > 1;
  return !first || isSurname || INITIALS.test(first) ? fullName : first;
}
