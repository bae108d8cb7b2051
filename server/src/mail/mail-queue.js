import { LANGUAGES } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { User } from '../accounts/user.entity.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { Mailer } from './mailer.js';

// Mail that tells an account about a change. It goes only if the change commits, and it waits out
// an outage of the mail server.
@Injectable()
@Dependencies(getRepositoryToken(User), Mailer, JobSender, JobRunner)
export class MailQueue {
  constructor(users, mailer, jobs, jobRunner) {
    this.users = users;
    this.mailer = mailer;
    this.jobs = jobs;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.onJob(QUEUES.sendMail, (job) => this.deliver(job));
  }

  // Each mail is { userId, write }, where write(language) gives { subject, text }.
  // A job may outlive its account, so it holds no address.
  async send(manager, mails) {
    const jobs = mails.map(({ userId, write }) => ({
      userId,
      versions: Object.fromEntries(LANGUAGES.map((language) => [language, write(language)])),
    }));
    if (jobs.length > 0) await this.jobs.sendAll(manager, QUEUES.sendMail, jobs);
  }

  async deliver({ userId, versions }) {
    const user = await this.users.findOneBy({ id: userId });
    if (!user) return;

    const mail = versions[user.language] ?? inBothLanguages(versions);
    await this.mailer.send(user, mail).catch((error) => {
      const isMailboxRefused = error.code === 'INVALID';
      if (!isMailboxRefused) throw error;
    });
  }
}

function inBothLanguages({ ko, en }) {
  return { subject: `${ko.subject} / ${en.subject}`, text: `${ko.text}\n\n---\n\n${en.text}` };
}
