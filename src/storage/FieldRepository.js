import mapKeys from 'lodash-es/mapKeys.js';
import { parseJson } from '../core/parseJson.js';
import { buildKey } from './JsonDatabase.js';

/** A small record with one key for each field, so that writes never conflict. */
export class FieldRepository {
  constructor(database, name, defaults) {
    this.database = database;
    this.name = name;
    this.defaults = defaults;
  }

  async readFields() {
    const fields = Object.keys(this.defaults);
    const texts = await this.database.readTexts(
      fields.map(field => buildKey(this.name, field)),
    );
    return Object.fromEntries(
      fields.map((field, index) => [
        field,
        parseJson(texts[index]) ?? this.defaults[field],
      ]),
    );
  }

  writeFields(changes) {
    return this.database.writeValues(
      mapKeys(changes, (value, field) => buildKey(this.name, field)),
    );
  }
}
