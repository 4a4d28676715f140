/** The id of every name that is not in the table. */
export const UNKNOWN_NAME = 0;
/** The id of `xmlns` and `xmlns:prefix`. */
export const NAMESPACE_DECLARATION = 1;
export const FIRST_NAME_ID = 2;

/** A state is an offset into `transitions`, so that `transitions[state + byte]` is the next state. */
const STATE_SIZE = 256;
/** The transition on a byte that cannot be part of a name. */
export const END_OF_NAME = 0;
export const START_STATE = STATE_SIZE;
const UNKNOWN_STATE = 2 * STATE_SIZE;
const DECLARED_PREFIX_STATE = 3 * STATE_SIZE;

const COLON = 0x3a;

/** A finite automaton that maps the bytes of an XML name to an id, ignoring letter case and namespace prefix. */
export interface NameTable {
  transitions: Uint16Array;
  /** Indexed by `state >> 8`. */
  ids: Uint8Array;
}

export function createNameTable(idsByName: Record<string, number>): NameTable {
  const entries = Object.entries({ ...idsByName, xmlns: NAMESPACE_DECLARATION });
  const maxStateCount = entries.reduce((count, [name]) => count + name.length, 4);
  const transitions = new Uint16Array(maxStateCount * STATE_SIZE);
  const ids = new Uint8Array(maxStateCount);

  const unknownRow = Uint16Array.from({ length: STATE_SIZE }, (_, byte) =>
    byte >= 0x80 || /[\w.-]/.test(String.fromCharCode(byte)) ? UNKNOWN_STATE : END_OF_NAME,
  );
  unknownRow[COLON] = START_STATE;
  for (let state = START_STATE; state < transitions.length; state += STATE_SIZE)
    transitions.set(unknownRow, state);
  transitions.set(
    unknownRow.map((state) => (state === END_OF_NAME ? state : DECLARED_PREFIX_STATE)),
    DECLARED_PREFIX_STATE,
  );
  ids[DECLARED_PREFIX_STATE >> 8] = NAMESPACE_DECLARATION;

  let lastState = DECLARED_PREFIX_STATE;
  for (const [name, id] of entries) {
    let state = START_STATE;
    for (const character of name) {
      const transition = state + character.charCodeAt(0);
      if (transitions[transition] === UNKNOWN_STATE) {
        lastState += STATE_SIZE;
        transitions[transition] = lastState;
        transitions[state + character.toUpperCase().charCodeAt(0)] = lastState;
      }
      state = transitions[transition];
    }
    ids[state >> 8] = id;
    if (id === NAMESPACE_DECLARATION) transitions[state + COLON] = DECLARED_PREFIX_STATE;
  }
  return { transitions, ids };
}

/** `name` consists of ASCII name characters. */
export function findNameId({ transitions, ids }: NameTable, name: string): number {
  let state = START_STATE;
  for (let index = 0; index < name.length; index++) state = transitions[state + name.charCodeAt(index)];
  return ids[state >> 8];
}
