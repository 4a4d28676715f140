openapi: 3.0.3
info:
  title: Crosslet API
  version: 1.0.0
  description: Accounts, backup and the free pattern catalog.
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteAccount
      description: Delete the account with its backup, subscription record and tokens.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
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
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/request-code:
    post:
      operationId: requestCode
      description: 'Mail a six-digit code, which replaces any earlier one. Errors:
        rate_limited.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/verify:
    post:
      operationId: verifyCode
      description: 'Exchange a code for a token. Errors: code_wrong, code_expired,
        rate_limited.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /backup/files/{patternId}:
    get:
      operationId: getBackupFile
      parameters:
      - in: path
        name: patternId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backup
      security:
      - tokenAuth: []
      responses:
        '200':
          headers:
            X-Checksum-SHA256:
              schema:
                type: string
              description: The SHA-256 of the body, in hexadecimal.
              required: true
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: putBackupFile
      description: |-
        Store an immutable file. Repeating the request is safe.

        Errors: subscription_required, checksum_mismatch, file_conflict, quota_exceeded,
        payload_too_large.
      parameters:
      - in: header
        name: X-Checksum-SHA256
        schema:
          type: string
        description: The SHA-256 of the body, in hexadecimal.
        required: true
      - in: path
        name: patternId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backup
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupFile'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /backup/records:
    get:
      operationId: getBackupRecords
      description: Read the latest revision, or a kept one.
      parameters:
      - in: query
        name: revision
        schema:
          type: integer
          minimum: 1
        description: Read this kept revision instead of the latest.
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
        description: Reply 204 if this is still the latest revision.
      tags:
      - backup
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupRecords'
          description: ''
        '204':
          description: No response body
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: putBackupRecords
      description: |-
        Append a revision.

        Errors: subscription_required, revision_conflict, files_missing, payload_too_large.
      tags:
      - backup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PutRecordsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PutRecordsResult'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /backup/revisions:
    get:
      operationId: listBackupRevisions
      description: List the kept revisions, newest first.
      tags:
      - backup
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BackupRevision'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /catalog:
    get:
      operationId: listCatalogEntries
      description: An endpoint that needs no token, and ignores a stale one instead
        of replying 401.
      parameters:
      - in: query
        name: collection
        schema:
          type: string
          minLength: 1
          pattern: ^[-a-zA-Z0-9_]+$
        description: A collection's id.
      - in: query
        name: difficulty
        schema:
          enum:
          - beginner
          - intermediate
          - advanced
          type: string
          minLength: 1
      - in: query
        name: format
        schema:
          enum:
          - oxs
          - cstx
          - xsd
          type: string
          minLength: 1
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: Each word must occur in the title, tags or collection id.
      tags:
      - catalog
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogPage'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /catalog/{id}:
    get:
      operationId: getCatalogEntry
      description: An endpoint that needs no token, and ignores a stale one instead
        of replying 401.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - catalog
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogEntryDetail'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /catalog/{id}/file:
    get:
      operationId: getCatalogFile
      description: An endpoint that needs no token, and ignores a stale one instead
        of replying 401.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - catalog
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /catalog/{id}/thumbnail:
    get:
      operationId: getCatalogThumbnail
      description: An endpoint that needs no token, and ignores a stale one instead
        of replying 401.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - catalog
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /catalog/collections:
    get:
      operationId: listCatalogCollections
      description: An endpoint that needs no token, and ignores a stale one instead
        of replying 401.
      tags:
      - catalog
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CatalogCollection'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: getHealth
      description: Report whether PostgreSQL and Redis answer.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /subscription:
    get:
      operationId: getSubscription
      tags:
      - subscription
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: putSubscription
      description: |-
        Record the store's signed transaction.

        An expired or refunded one is accepted and gives `active: false`.
        Errors: transaction_invalid, transaction_in_use.
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubscriptionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: A refusal or failure, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    Account:
      type: object
      properties:
        uid:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
          nullable: true
          readOnly: true
      required:
      - displayName
      - email
      - uid
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
          description: For developers; not for display.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: 'With invalid_request: messages by field name.'
        retryAfterSeconds:
          type: integer
          description: With rate_limited.
        missingFileIds:
          type: array
          items:
            type: string
            format: uuid
          description: With files_missing.
      required:
      - code
      - detail
    BackupFile:
      type: object
      properties:
        patternId:
          type: string
          format: uuid
        size:
          type: integer
        sha256:
          type: string
      required:
      - patternId
      - sha256
      - size
    BackupRecords:
      type: object
      properties:
        revision:
          type: integer
          description: 0 if there is no backup.
        createdAt:
          type: string
          format: date-time
          nullable: true
        snapshot:
          type: object
          additionalProperties: {}
          nullable: true
      required:
      - createdAt
      - revision
      - snapshot
    BackupRevision:
      type: object
      properties:
        revision:
          type: integer
        createdAt:
          type: string
          format: date-time
        projectCount:
          type: integer
      required:
      - createdAt
      - projectCount
      - revision
    BlendPart:
      type: object
      properties:
        brand:
          type: string
        code:
          type: string
        strands:
          type: integer
          minimum: 1
      required:
      - brand
      - code
      - strands
    CatalogCollection:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        description:
          type: string
        entryCount:
          type: integer
      required:
      - description
      - entryCount
      - id
      - title
    CatalogEntry:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        author:
          type: string
        description:
          type: string
        collection:
          $ref: '#/components/schemas/CollectionReference'
        tags:
          type: array
          items:
            type: string
        difficulty:
          $ref: '#/components/schemas/Difficulty'
        format:
          $ref: '#/components/schemas/PatternFormat'
        width:
          type: integer
        height:
          type: integer
        colors:
          type: integer
        stitchCount:
          type: integer
        thumbUrl:
          type: string
          readOnly: true
        fileUrl:
          type: string
          readOnly: true
        fileSize:
          type: integer
        fileSha256:
          type: string
      required:
      - author
      - collection
      - colors
      - description
      - difficulty
      - fileSha256
      - fileSize
      - fileUrl
      - format
      - height
      - id
      - stitchCount
      - tags
      - thumbUrl
      - title
      - width
    CatalogEntryDetail:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        author:
          type: string
        description:
          type: string
        collection:
          $ref: '#/components/schemas/CollectionReference'
        tags:
          type: array
          items:
            type: string
        difficulty:
          $ref: '#/components/schemas/Difficulty'
        format:
          $ref: '#/components/schemas/PatternFormat'
        width:
          type: integer
        height:
          type: integer
        colors:
          type: integer
        stitchCount:
          type: integer
        thumbUrl:
          type: string
          readOnly: true
        fileUrl:
          type: string
          readOnly: true
        fileSize:
          type: integer
        fileSha256:
          type: string
        threads:
          type: array
          items:
            $ref: '#/components/schemas/CatalogThread'
      required:
      - author
      - collection
      - colors
      - description
      - difficulty
      - fileSha256
      - fileSize
      - fileUrl
      - format
      - height
      - id
      - stitchCount
      - tags
      - threads
      - thumbUrl
      - title
      - width
    CatalogPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          format: uri
          nullable: true
        previous:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/CatalogEntry'
      required:
      - count
      - next
      - previous
      - results
    CatalogThread:
      type: object
      properties:
        brand:
          type: string
        code:
          type: string
        name:
          type: string
        rgb:
          type: string
          description: '#RRGGBB'
        stitchCount:
          type: integer
        isBead:
          type: boolean
        blendParts:
          type: array
          items:
            $ref: '#/components/schemas/BlendPart'
      required:
      - blendParts
      - brand
      - code
      - isBead
      - name
      - rgb
      - stitchCount
    CollectionReference:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
      required:
      - id
      - title
    Difficulty:
      enum:
      - beginner
      - intermediate
      - advanced
      type: string
    Entitlement:
      type: object
      properties:
        active:
          type: boolean
        plan:
          allOf:
          - $ref: '#/components/schemas/Plan'
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - active
      - expiresAt
      - plan
    ErrorCode:
      enum:
      - invalid_request
      - not_authenticated
      - not_found
      - method_not_allowed
      - unsupported_media_type
      - payload_too_large
      - rate_limited
      - server_error
      - service_unavailable
      - code_wrong
      - code_expired
      - subscription_required
      - transaction_invalid
      - transaction_in_use
      - revision_conflict
      - files_missing
      - file_conflict
      - checksum_mismatch
      - quota_exceeded
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    PatchedAccountUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          nullable: true
          description: Null or an empty string removes the name.
          maxLength: 60
    PatternFormat:
      enum:
      - oxs
      - cstx
      - xsd
      type: string
    Plan:
      enum:
      - monthly
      - yearly
      type: string
    PutRecordsRequest:
      type: object
      properties:
        baseRevision:
          type: integer
          minimum: 0
        fileIds:
          type: array
          items:
            type: string
            format: uuid
          description: The pattern id of every file that the snapshot needs.
          maxItems: 5000
        projectCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        snapshot:
          type: object
          additionalProperties: {}
      required:
      - baseRevision
      - fileIds
      - projectCount
      - snapshot
    PutRecordsResult:
      type: object
      properties:
        revision:
          type: integer
      required:
      - revision
    Session:
      type: object
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - token
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SubscriptionRequest:
      type: object
      properties:
        signedTransaction:
          type: string
          minLength: 1
      required:
      - signedTransaction
    VerifyRequest:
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
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
