openapi: 3.1.0
info:
  title: Twoshift API
  version: 0.1.0
paths:
  /auth/logout:
    post:
      operationId: logout
      description: Revoke this device's token.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /auth/request:
    post:
      operationId: requestCode
      description: E-mail a sign-in code. The response is the same whether or not
        the account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a sign-in code for a session. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /health:
    get:
      operationId: getHealth
      description: Answer 200 when the database does.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /holidays:
    get:
      operationId: listHolidays
      description: List the public holidays of one year, by date.
      parameters:
      - in: query
        name: country
        schema:
          type: string
          minLength: 1
        required: true
      - in: query
        name: language
        schema:
          enum:
          - en
          - es
          type: string
          default: en
          minLength: 1
      - in: query
        name: region
        schema:
          type: string
          default: ''
          maxLength: 40
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2099
          minimum: 2000
        required: true
      tags:
      - holidays
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Holiday'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /holidays/regions:
    get:
      operationId: listHolidayRegions
      description: List the regions of a country that have their own holiday table,
        by name.
      parameters:
      - in: query
        name: country
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - holidays
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/HolidayRegion'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /households:
    post:
      operationId: createHousehold
      description: Create a household. A user who already has one gets that household,
        unchanged.
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateHouseholdRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
  /households/invite:
    post:
      operationId: renewInvite
      description: Replace the household's invite code with one that lasts 7 days.
      tags:
      - households
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is missing, unknown or revoked.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the request needs is unavailable.
components:
  schemas:
    Colour:
      enum:
      - blue
      - teal
      - olive
      - amber
      - orange
      - rose
      - violet
      - slate
      type: string
    CreateHouseholdRequest:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/OnboardingProfileRequest'
      required:
      - profile
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Holiday:
      type: object
      properties:
        country:
          type: string
        date:
          type: string
          format: date
        localName:
          type: string
        name:
          type: string
      required:
      - country
      - date
      - localName
      - name
    HolidayRegion:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    Household:
      type: object
      properties:
        id:
          type: string
          format: uuid
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        timeZone:
          type: string
          maxLength: 64
        inviteCode:
          type: string
        inviteExpiresAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - inviteCode
      - inviteExpiresAt
      - memberIds
      - timeZone
      - updatedAt
    Language:
      enum:
      - en
      - es
      type: string
    NotificationPrefs:
      type: object
      properties:
        conflicts:
          type: boolean
        reminders:
          type: boolean
        partnerChanges:
          type: boolean
        conflictEmails:
          type: boolean
          default: true
        quietStart:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        quietEnd:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - conflictEmails
      - conflicts
      - partnerChanges
      - quietEnd
      - quietStart
      - reminders
    NullEnum:
      type: 'null'
    OnboardingProfileRequest:
      type: object
      description: The profile that comes with creating or joining a household.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 30
        colour:
          $ref: '#/components/schemas/Colour'
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        country:
          type: string
          minLength: 1
      required:
      - colour
      - country
      - displayName
      - timeZone
    ReminderMinutes:
      enum:
      - 10
      - 60
      - 1440
      type: integer
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          $ref: '#/components/schemas/Language'
      required:
      - email
    User:
      type: object
      description: The signed-in user. `displayName` and `country` are empty until
        onboarding.
      properties:
        displayName:
          type: string
          maxLength: 30
        colour:
          $ref: '#/components/schemas/Colour'
        timeZone:
          type: string
          maxLength: 64
        country:
          type: string
        id:
          type: string
          format: uuid
        holidayRegion:
          type:
          - string
          - 'null'
          maxLength: 40
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: en
        pushToken:
          type:
          - string
          - 'null'
          maxLength: 255
        defaultReminderMinutes:
          oneOf:
          - $ref: '#/components/schemas/ReminderMinutes'
          - $ref: '#/components/schemas/NullEnum'
        notificationPrefs:
          $ref: '#/components/schemas/NotificationPrefs'
        updatedAt:
          type: string
          format: date-time
        authSubject:
          type: string
        householdId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - authSubject
      - colour
      - country
      - createdAt
      - defaultReminderMinutes
      - displayName
      - holidayRegion
      - householdId
      - id
      - language
      - notificationPrefs
      - pushToken
      - timeZone
      - updatedAt
    VerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
