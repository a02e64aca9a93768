import type { ImportField, ImportKind } from '@safety/contract';
import { spellingKey } from '@safety/domain';
import type { Sentence } from '@safety/language';
import { ASSIGNED_TO, FIELD_HEADINGS } from '../../../core/cells';
import { inEveryLanguage } from '../../../core/language';

const headingKey = (heading: string): string =>
  spellingKey(
    heading
      .replace(/(?<=[a-z])(?=[A-Z])|_/g, ' ')
      .replace(/^transcript /i, '')
      .replace(/#|\bn\.?[°º]|\b(no|nro?|n[uú]m|nbr)\b/gi, 'number'),
  );

/** `a|b c` stands for "a c" and "b c", and `a| c` for "a c" and "c". */
function spellings(list: string): string[] {
  return list
    .split(/,\s*/)
    .flatMap((pattern) =>
      pattern
        .split(' ')
        .reduce((all, word) => all.flatMap((start) => word.split('|').map((w) => start + w)), ['']),
    );
}

const STAFF =
  'employee|emp|staff|worker|person|personnel|associate|learner|trainee|student|participant';
const SPANISH_STAFF = 'empleado|trabajador|colaborador|participante|alumno';
const FIRST =
  'firstname|givenname|forename|first|fname|prenom|prenoms|nombres|nombredepila|vorname';
const LAST =
  'lastname|surname|familyname|last|lname|nomdefamille|apellidos|apellido|apellidopaterno|primerapellido|apellido1|nachname';
const EMAIL =
  'email|emailaddress|mail|courriel|adressecourriel|adressedecourriel|adresseemail|adressemail|correo|correoelectronico|direcciondecorreo';
const HOLDER =
  'assignedto|assigneduser|assignee|checkedoutto|issuedto|custodian|operator|holder|assignea|attribuea|affectea|operateur|asignadoa|operador';
const DEPARTMENT = '|home department|dept name|, departement, departamento, depto, dpto';

type Headings = Partial<Record<ImportField, string>>;

const PERSON: Headings = {
  person: `${STAFF}|full|legal name, employee|worker|person|learner|trainee|holder,
    staff|team|crew member, name, last first, lastname firstname, nom complet|, nombre completo|,
    payroll name, user|${STAFF} fullname, |nomdel employe|apprenant, |nomdu salarie|travailleur|participant,
    nom et| prenom, prenom et| nom, |nombredel ${SPANISH_STAFF},
    nombre|nombres y| apellido|apellidos, apellido|apellidos y| nombre|nombres`,
  firstName: `|${STAFF}|legal|user ${FIRST}`,
  lastName: `|${STAFF}|legal|user ${LAST}`,
  secondSurname: 'second surname, apellido materno|2, segundo apellido',
  email: `|work|workcontactwork|business|company|primary|user|${STAFF} ${EMAIL},
    ${EMAIL} professionnel|corporativo|laboral`,
  employeeNumber: `${STAFF}|payroll|badge|clock number|id|code|idnumber, matricule, personalnummer,
    numero|number|id|code demploye|employe|dematricule|matricule, legajo,
    numero|number|id|codigo|clave |de|del ${SPANISH_STAFF}|nomina, file number, id number|`,
  personId: 'person record id',
};

/** Each field's usual headings. Where a file has several of them, the earliest here wins. */
const HEADINGS: Record<ImportKind, Headings> = {
  people: {
    ...PERSON,
    jobTitle: `job|position title|, job role|name, title, trade, occupation, designation, craft,
      job title description, |titredu poste, titre demploi, metier, fonction, puesto |detrabajo,
      cargo, oficio, ocupacion`,
    phone: `mobile|cell|work|contact| phone|telephone|tel number|, mobile|cell|contact number,
      mobile, cell, |numerode|numberde cellulaire|portable|celular|movil|telephone|telefono,
      telephone|telefono|tel cellulaire|portable|mobile|celular|movil, telefon`,
    site: `|work|job|home site|location name|, location description, branch, depot, chantier,
      lieu de travail, etablissement, succursale, sitio, obra, centro|lugar de trabajo, sede,
      sucursal, ubicacion`,
    teams: `teams, team|crew name|, equipe|equipes, equipo|equipos, cuadrilla|cuadrillas,
      ${DEPARTMENT}`,
    role: '|user|app role, access level',
    active: `active, is active, |employment|employee|position|active status, actif, activo,
      statut |demploi|delemploye, etat, estatus|estado|situacion laboral|delempleado|`,
    language: `preferred| language, langue |preferee|decorrespondance|decommunication,
      idioma |preferido`,
  },
  certificates: {
    ...PERSON,
    certificate: `certificate|certification|cert|qualification|course|training|ticket|licence|license|competency|credential |name|title|type,
      |nomdu|titredu certificat|cours, |nomdela|titredela formation,
      |nombredel certificado|curso, |nombredela certificacion|capacitacion|formacion`,
    issuer: `issuer, issued by, issuing|awarding body|authority|organization|organisation|agency,
      |training|course provider, trainer, instructor, emetteur, delivre|emis par,
      organisme |emetteur|formateur|deformation, fournisseur, formateur, emisor,
      emitido|expedido|impartido por, entidad |emisora|formadora, institucion, proveedor`,
    issuedOn: `issued|issue|completed|completion|obtained|awarded|achieved|passed|taken|attended|trained |on|date|at,
      date |of issue|issued|completion|completed|obtained|awarded|achieved|taken|training,
      time|last completed, valid from, training|course|certification|effective|start date,
      date demission|dobtention|dereussite|dachevement|dedelivrance|deformation,
      obtenu|termine|delivre|emis|reussi|complete|suivi le, date delaformation|ducours,
      obtention, emission, delivrance, fecha decapacitacion|delcurso,
      fechade|fecha| emision|expedicion|obtencion|realizacion|finalizacion|aprobacion,
      emitido|expedido|obtenido|realizado|completado|aprobado el`,
    expiresOn: `expires|expiry|expiration|expire|exp|renewal|recertification |on|date|due|at,
      date |of expiry|expiration|expires|renewal, valid|good until|to|through|thru|till, renew by,
      expire le, valide|valable jusquau, |datede findevalidite, dated expiration,
      next|refresher| due |date, end date, |dated echeance, 
      |fechade|fecha vencimiento|caducidad|expiracion|renovacion, vence|caduca|expira |el,
      valido|vigente|vigencia hasta, |datede renouvellement`,
  },
  assets: {
    asset: `|asset|equipment|item|unit name, asset, equipment, item, |asset|equipment|item description,
      nom, nomdel| equipement, nombre, nombredel| activo|equipo, designation, model name|`,
    tag: `asset tag, unit|asset|equipment|fleet|tag|inventory|plant number|id|code, tag, unit, barcode,
      numero|number |d|de unite|inventaire|equipement|unidad|inventario|activo|equipo|economico,
      etiquette, etiqueta, code barres|abarres, codigo deactivo|deequipo|debarras|, id`,
    serial: `serial |number, sn, vin, serial vin, vin serial, numero|number de| serie, serie, niv,
      seriennummer`,
    parent: `parent |asset|unit|equipment |tag|number|id|name, part of, belongs to,
      equipement parent, activo|equipo principal|padre, pertenece a`,
    person: `${HOLDER} |name|fullname, employee|worker|full name, employee`,
    firstName: `|${HOLDER} ${FIRST}`,
    lastName: `|${HOLDER} ${LAST}`,
    email: `${HOLDER}| ${EMAIL}`,
    employeeNumber: `${HOLDER}| employee number|id`,
    personId: 'person record id',
    assetId: 'asset record id',
    parentId: 'parent record id',
  },
};

export interface Recognised {
  field: ImportField;
  /** Lower is better. */
  rank: number;
}

function dictionaryOf(
  headings: Headings,
  exported: Partial<Record<string, Sentence>> = FIELD_HEADINGS,
): Map<string, Recognised> {
  return new Map(
    Object.entries(headings).flatMap(([field, list]) => {
      const own = exported[field] ? inEveryLanguage(exported[field]).map(headingKey) : [];
      const keys = [...new Set([...spellings(list), ...own])];
      return keys.map((key, rank) => [key, { field: field as ImportField, rank }] as const);
    }),
  );
}

const DICTIONARIES = {
  people: dictionaryOf(HEADINGS.people),
  certificates: dictionaryOf(HEADINGS.certificates),
  assets: dictionaryOf(HEADINGS.assets, { ...FIELD_HEADINGS, person: ASSIGNED_TO }),
};

const withoutRemark = (heading: string): string => heading.replace(/[([].*/s, '');

/** What a heading names, also when a remark follows it in brackets. */
export function recognise(kind: ImportKind, heading: string): Recognised | undefined {
  const find = (text: string): Recognised | undefined => DICTIONARIES[kind].get(headingKey(text));
  return heading.length > 100 ? undefined : (find(heading) ?? find(withoutRemark(heading)));
}

const DEPARTMENTS = new Set(spellings(DEPARTMENT));

export const isDepartment = (heading: string): boolean =>
  [heading, withoutRemark(heading)].some((text) => DEPARTMENTS.has(headingKey(text)));

/** The mark as it ends this heading, in whichever language, if it does. */
export function markOn(heading: string, mark: Sentence): string | undefined {
  return inEveryLanguage(mark).find((ending) => heading.toLowerCase().endsWith(ending));
}

const ABOUT_THE_PERSON = new Set(
  spellings(`|dateof|date birth|hire|hired|rehire|seniority|start|started|joined|termination|review|leaving|enrolled|enrolment|enrollment|assigned |date|on,
    dob, birthday, last login|access, |datede|dated naissance|embauche|anciennete|inscription|entree|depart,
    |fechade|fecha nacimiento|ingreso|contratacion|antiguedad|inscripcion|alta|baja,
    area, empresa, turno, jefe, capataz, observaciones, comentarios, notas, direccion,
    sexo, edad, dni, curp, rfc, service, entreprise, employeur, quart, adresse, sexe,
    superviseur, contremaitre, commentaires, remarques, gender, age, compliant, complete,
    cert|certificate|card number, provider, score, days left|remaining,
    |last updated|reviewed|modified, division, company, employer, shift, supervisor,
    |line manager, foreman, notes, note, comments, comment, remarks, address, total, compliance, number`),
);

/** Whether a heading in a matrix is about the person, and so names no certificate. */
export function isAboutThePerson(heading: string): boolean {
  return ABOUT_THE_PERSON.has(headingKey(heading)) || recognise('people', heading) !== undefined;
}

/** Whether a heading says how a course went or how a certificate stands, and not how a person does. */
export function isResultHeading(heading: string): boolean {
  const key = headingKey(heading);
  return (
    /(status|statut|result|resultat|outcome|passfail|progress|progression|estado|resultado|progreso)$|^(statut|etat|estatus|estado)(d|$)/.test(
      key,
    ) &&
    !new RegExp(
      `^(${STAFF}|employment|user|account|marital|position|job)status|(employ?[ei]|empleo|${SPANISH_STAFF})$`,
    ).test(key)
  );
}

export type DateField = 'issuedOn' | 'expiresOn';

export function dateFieldOf(heading: string): DateField | undefined {
  const field = recognise('certificates', heading)?.field;
  return field === 'issuedOn' || field === 'expiresOn' ? field : undefined;
}

/** Whether a heading says "Date", and not which. */
export const isBareDate = (heading: string): boolean => /^(date|fecha)$/.test(spellingKey(heading));

/** French and Spanish name the date first. In English that would make a date of "Due diligence". */
const DATE_FIRST =
  /^(?:date d['’]|fecha (?:de )?)?(expiration|[ée]ch[ée]ance|obtention|vencimiento|caducidad|emisi[óo]n)[ :\p{Pd}]+(?:(?:du|del|de la|de) )?(?!date)(\p{L}.*)/iu;

/** Splits a matrix heading such as "First aid (expiry date)" into the certificate and its date. */
export function matrixHeading(heading: string): { name: string; holds?: DateField } {
  const [, date, name] = DATE_FIRST.exec(heading) ?? [];
  if (date && name) return { name, holds: dateFieldOf(date) };
  for (const { index, 0: gap } of heading.slice(0, 300).matchAll(/[\s(:_\p{Pd}]+/gu)) {
    const rest = heading.slice(index + gap.length);
    // In "Forklift training date" and "Acoustic emission", the second word is part of the name.
    const holds = /^(training|course|cert|emission$)/i.test(rest) ? undefined : dateFieldOf(rest);
    if (index > 0 && (holds ?? isBareDate(rest))) {
      return { name: heading.slice(0, index), holds };
    }
  }
  return { name: heading };
}
