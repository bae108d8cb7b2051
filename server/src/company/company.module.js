import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Company } from './company.entity.js';
import { CompanyService } from './company.service.js';
import { ContactController } from './contact.controller.js';

@Module({
  imports: [TypeOrmModule.forFeature([Company])],
  controllers: [ContactController],
  providers: [CompanyService],
  exports: [CompanyService],
})
export class CompanyModule {}
