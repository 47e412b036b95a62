import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import * as admin from '../../admin/index.js';
import { getEmulatorConfig } from '../support/emulatorConfig.js';

export async function readCsvRows(filePath) {
  const text = await readFile(filePath, 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** One test's workspace, with ids that no other test uses, and a directory for its files. */
export class TestWorkspace {
  id = randomUUID();
  surveyId = `survey-${this.id}`;
  listId = `list-${this.id}`;

  constructor(connection, directory) {
    this.connection = connection;
    this.directory = directory;
  }

  getEmail(name) {
    return `${name}@${this.id}.test`;
  }

  async createUser(name = 'first') {
    const [account] = await admin.createUsers(this.connection, {
      workspaceId: this.id,
      emails: [this.getEmail(name)],
    });
    return account;
  }

  publishSurvey(questions, fields) {
    return admin.publishSurvey(this.connection, {
      workspaceId: this.id,
      definition: { id: this.surveyId, title: 'Survey', questions, ...fields },
    });
  }

  publishList(csv, options) {
    return admin.publishCascadeList(this.connection, {
      workspaceId: this.id,
      listId: this.listId,
      list: admin.parseCascadeCsv(csv),
      ...options,
    });
  }

  /** Resolves to undefined for a missing document. */
  async readDocument(documentPath) {
    return (await this.connection.firestore.doc(documentPath).get()).data();
  }

  readSurvey() {
    return this.readDocument(`surveys/${this.surveyId}`);
  }

  /** Writes a response as a phone would. `values` maps each answered question's id to its value. */
  async addResponse(values, { id = randomUUID(), ...fields } = {}) {
    const time = new Date('2026-03-19T09:30:00Z');
    await this.connection.firestore.doc(`responses/${id}`).create({
      workspaceId: this.id,
      surveyId: this.surveyId,
      surveyVersion: 1,
      interviewerId: 'deleted-user',
      startedAt: time,
      completedAt: time,
      receivedAt: time,
      path: Object.keys(values),
      answers: Object.entries(values).map(([questionId, value]) => ({
        questionId,
        value,
      })),
      attachments: [],
      ...fields,
    });
    return id;
  }

  getPath(fileName) {
    return path.join(this.directory, fileName);
  }

  async writeFile(fileName, content) {
    await writeFile(this.getPath(fileName), content);
    return this.getPath(fileName);
  }

  /** Returns the result of `exportResponses`, with the file's `rows` keyed by column name. */
  async exportResponses(options) {
    const outputPath = this.getPath('export.csv');
    const result = await admin.exportResponses(this.connection, {
      surveyId: this.surveyId,
      outputPath,
      ...options,
    });
    return { ...result, rows: await readCsvRows(outputPath) };
  }
}

/** Registers the hooks that a test file needs, and returns the connection and a workspace factory. */
export function setUpWorkspaces() {
  const connection = admin.openConnection({
    projectId: getEmulatorConfig().projectId,
  });
  const directories = [];
  afterAll(async () => {
    await connection.close();
    await Promise.all(
      directories.map(directory => rm(directory, { recursive: true })),
    );
  });

  /** With `isStored: false`, the test creates the workspace document itself. */
  async function createTestWorkspace({ isStored = true } = {}) {
    const directory = await mkdtemp(path.join(tmpdir(), 'doorstep-test-'));
    directories.push(directory);
    const workspace = new TestWorkspace(connection, directory);
    if (isStored) {
      await admin.createWorkspace(connection, {
        workspaceId: workspace.id,
        name: 'Test',
      });
    }
    return workspace;
  }
  return { connection, createTestWorkspace };
}
